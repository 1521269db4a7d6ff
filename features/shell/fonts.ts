import Ionicons from '@expo/vector-icons/Ionicons';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

import { fontFamilies } from '@/constants/theme';

export const FONT_SOURCES = {
  ...Ionicons.font,
  [fontFamilies.headingBold]: Montserrat_700Bold,
  [fontFamilies.heading]: Montserrat_600SemiBold,
  [fontFamilies.regular]: require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  [fontFamilies.medium]: require('pretendard-std/dist/public/static/PretendardStd-Medium.otf'),
  [fontFamilies.semiBold]: require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf'),
};
