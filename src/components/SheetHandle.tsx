import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetHandle(): ReactElement {
  return (
    <View testID="sheet-handle" className="h-5 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-outlineStrong" />
    </View>
  );
}
