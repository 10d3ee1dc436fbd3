import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { loadAsync } from 'expo-font';
import { fonts } from '../constants/typography';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.regular]: WorkSans_400Regular,
    [fonts.semibold]: WorkSans_600SemiBold,
    [fonts.bold]: WorkSans_700Bold,
    [fonts.icons]: require('../../assets/icons.ttf'),
  });
}
