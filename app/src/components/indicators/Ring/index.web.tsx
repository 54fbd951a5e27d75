import {type FC, useEffect, useRef} from 'react';

import {edges, tones} from '../../../styles/colours';

/** Drawn directly, since react-native-circular-progress writes an attribute that React rejects in a browser. */
export const Ring: FC<{percent: number; overMs: number}> = ({percent, overMs}) => {
  const arc = useRef<SVGCircleElement>(null);
  useEffect(
    () => void arc.current?.animate({strokeDashoffset: 100 - percent}, {duration: overMs, easing: 'ease-out', fill: 'forwards'}),
    [percent, overMs],
  );
  return (
    <svg aria-hidden width={120} height={120} viewBox="-60 -60 120 120" fill="none" strokeWidth={8} strokeLinecap="round">
      <circle r={56} stroke={edges.hairline} />
      <circle ref={arc} r={56} stroke={tones.link} pathLength={100} strokeDasharray={100} strokeDashoffset={100} transform="rotate(-90)" />
    </svg>
  );
};
