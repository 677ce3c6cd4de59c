import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from './Icon';

/** The icons that Paper asks for by their Material names. */
const EQUIVALENTS: Record<string, IconName> = { check: 'checkmark', magnify: 'search-outline' };

/** Metro gives Paper this in place of the Material icon font, so Paper's `icon` props take Ionicons names. */
export default function PaperIcon({
  name,
  size,
  color,
}: {
  name: IconName;
  size: number;
  color: string;
}): ReactElement {
  return <Ionicons aria-hidden name={EQUIVALENTS[name] ?? name} size={size} color={color} />;
}
