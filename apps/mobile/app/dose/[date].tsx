export { DoseScreen as default } from '../../src/components/dose/DoseScreen';
