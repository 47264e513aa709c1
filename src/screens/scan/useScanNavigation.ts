import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ScanStackParamList } from '../../navigation/ScanStack';

export function useScanNavigation() {
  return useNavigation<NativeStackNavigationProp<ScanStackParamList>>();
}
