import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { logoColors } from '../../theme';

/** An account book with a rupee sign. The paths use the 108-unit grid of the adaptive launcher icon. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={18}
        fill={logoColors.background}
      />
      <Path
        d="M39,32h2v44h-2a4,4 0 0 1 -4,-4v-36a4,4 0 0 1 4,-4zM43,32h26a4,4 0 0 1 4,4v36a4,4 0 0 1 -4,4h-26z"
        fill={logoColors.book}
      />
      <Path d="M62,32h6v9l-3,-2.5l-3,2.5z" fill={logoColors.bookmark} />
      <Path
        d="M51,46h14M51,52h14M54,46c8,0 8,12 0,12h-3l10,9"
        fill="none"
        stroke={logoColors.background}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
