import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { ProductQuery, ScanRecord } from '../domain/kosher/scan';
import { BarcodeEntryScreen } from '../screens/scan/BarcodeEntryScreen';
import { KosherSymbolsScreen } from '../screens/scan/KosherSymbolsScreen';
import { ProductSearchScreen } from '../screens/scan/ProductSearchScreen';
import { ScanHistoryScreen } from '../screens/scan/ScanHistoryScreen';
import { ScanResultScreen } from '../screens/scan/ScanResultScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { STACK_SCREEN_OPTIONS } from './screenOptions';

export type ScanStackParamList = {
  Scan: undefined;
  BarcodeEntry: undefined;
  ScanResult: { query: ProductQuery; savedScan?: ScanRecord };
  ProductSearch: undefined;
  KosherSymbols: undefined;
  ScanHistory: undefined;
};

const Stack = createNativeStackNavigator<ScanStackParamList>();

export function ScanStack() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="BarcodeEntry" component={BarcodeEntryScreen} />
      <Stack.Screen name="ScanResult" component={ScanResultScreen} />
      <Stack.Screen name="ProductSearch" component={ProductSearchScreen} />
      <Stack.Screen name="KosherSymbols" component={KosherSymbolsScreen} />
      <Stack.Screen name="ScanHistory" component={ScanHistoryScreen} />
    </Stack.Navigator>
  );
}
