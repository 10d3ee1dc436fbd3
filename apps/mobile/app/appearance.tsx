export { AppearanceScreen as default } from '../src/components/settings/AppearanceScreen';
