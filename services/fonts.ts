import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import * as Font from 'expo-font';
import { fontFamilies } from '@/styles/typography';

export function loadFonts(): Promise<void> {
  return Font.loadAsync({
    [fontFamilies['400']]: Inter_400Regular,
    [fontFamilies['600']]: Inter_600SemiBold,
    [fontFamilies['700']]: Inter_700Bold,
  });
}

export function areFontsLoaded(): boolean {
  return Object.values(fontFamilies).every((fontFamily) => Font.isLoaded(fontFamily));
}
