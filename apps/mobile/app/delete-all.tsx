export { DeleteAllScreen as default } from '../src/components/settings/DeleteAllScreen';
