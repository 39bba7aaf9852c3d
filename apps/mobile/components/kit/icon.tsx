import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { toneColours, type Palette, type Tone } from '../../constants/theme';
import { useColours } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  colour = 'text',
}: {
  name: IconName;
  size?: number;
  colour?: keyof Palette;
}) {
  return <Ionicons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}

export function IconCircle({
  name,
  tone = 'green',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { strong, tint } = toneColours(useColours(), tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Ionicons name={name} size={size / 2} color={strong} aria-hidden />
    </View>
  );
}
