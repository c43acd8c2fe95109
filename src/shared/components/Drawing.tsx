import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface Props {
  /** One of shared/drawings. */
  svg: string;
  width: number;
  height?: number;
}

/** Decoration only: the text beside it carries the label. */
export const Drawing = memo(({ svg, width, height = width }: Props) => (
  <View aria-hidden>
    <SvgXml xml={svg} override={{ width, height }} />
  </View>
));
