import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';
import { useAppearance } from '../../context/AppearanceContext.jsx';
import { SIZE } from '../../theme.js';

/** A decorative icon. The control or the text beside it carries the accessible name. */
function Icon({ name, size = SIZE.icon, color = 'onSurfaceVariant', tone }) {
  const { colors, tones } = useAppearance();
  const iconColor = tone ? tones[tone].foreground : colors[color];
  return <MaterialIcons name={name} size={size} color={iconColor} aria-hidden />;
}

export default memo(Icon);
