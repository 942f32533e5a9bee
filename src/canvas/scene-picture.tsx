import { memo } from 'react';
import { Platform } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import type { Box } from '../domain/coordinates';
import type { Scene } from '../domain/scene';

/** A browser would otherwise letter an SVG in a serif face. */
const FONT = Platform.select({ web: '-apple-system, Roboto, Helvetica, Arial, sans-serif' });

interface Props {
  scene: Scene;
  /** The part of the plan that fills the picture. */
  region: Box;
  unitsPerPoint: number;
}

/** Fills its parent. */
export const ScenePicture = memo(function ScenePicture({ scene, region, unitsPerPoint }: Props) {
  const { x, y, width, height } = region;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="none"
    >
      {scene.paths.map(({ path, colour, strokeWidth, dash, isRound }, index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth ? 'none' : colour}
          stroke={strokeWidth ? colour : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap={isRound ? 'round' : 'square'}
          strokeLinejoin={isRound ? 'round' : 'miter'}
          strokeDasharray={dash && [dash, dash]}
        />
      ))}
      {scene.labels.map(({ text, at, size, angle, colour, bold }, index) => (
        <Text
          key={index}
          transform={`translate(${at.x} ${at.y}) rotate(${angle}) scale(${unitsPerPoint})`}
          y={size * 0.35}
          textAnchor="middle"
          fontFamily={FONT}
          fontSize={size}
          fontWeight={bold ? 'bold' : 'normal'}
          fill={colour}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
