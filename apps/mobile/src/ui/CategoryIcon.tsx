import type { Category } from '@skingrade/core';
import Bubbles from 'lucide-react-native/icons/bubbles';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Eye from 'lucide-react-native/icons/eye';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Milk from 'lucide-react-native/icons/milk';
import Package from 'lucide-react-native/icons/package';
import Pipette from 'lucide-react-native/icons/pipette';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { radius, space, useColors } from './theme';

const glyphs: Record<Category, Glyph> = {
  cleanser: Bubbles,
  toner: Milk,
  serum: Pipette,
  moisturiser: Cylinder,
  eye: Eye,
  sunscreen: Sun,
  mask: ScanFace,
  peel: FlaskConical,
  other: Package,
};

export function CategoryIcon({ category }: { category: Category }) {
  return (
    <View style={{ padding: space.md, borderRadius: radius.md, backgroundColor: useColors().sunken }}>
      <Icon glyph={glyphs[category]} color="muted" />
    </View>
  );
}
