export { SymptomScreen as default } from '../../src/components/symptoms/SymptomScreen';
