import { LinearGradient } from 'expo-linear-gradient';

import { gradients } from '../../design-system/tokens';

export function Gradient({ variant = 'brand', ...props }) {
  return (
    <LinearGradient
      colors={gradients[variant]}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      {...props}
    />
  );
}
