import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AskStackParamList } from '../../navigation/AskStack';

export function useOpenSource(): (source: AskStackParamList['Source']) => void {
  const navigation = useNavigation<NativeStackNavigationProp<AskStackParamList>>();
  return ({ id, title }) => navigation.push('Source', { id, title });
}
