export { TreatmentScreen as default } from '../../src/components/treatment/TreatmentScreen';
