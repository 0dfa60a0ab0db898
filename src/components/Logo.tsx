import { Image } from 'react-native';

import logoImage from '@/assets/images/splash-icon.png';

export function Logo({ size }: { size: number }) {
  return <Image aria-hidden source={logoImage} style={{ width: size, height: size, marginBottom: 8 }} />;
}
