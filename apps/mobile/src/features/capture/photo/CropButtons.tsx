import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { Crop } from '../../../platform/photos';
import { IconButton } from '../../../ui/Button';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { moveEdge, WHOLE } from './crop';

const STEP = 0.05;
const EDGES = [
  { edge: 'top', label: 'Top', inwards: STEP },
  { edge: 'bottom', label: 'Bottom', inwards: -STEP },
  { edge: 'left', label: 'Left', inwards: STEP },
  { edge: 'right', label: 'Right', inwards: -STEP },
] as const;

/** Crops by taps or keys, for those who cannot drag. */
export function CropButtons({ crop, onChange }: { crop: Crop; onChange: (crop: Crop) => void }) {
  return (
    <Inline wrap spread gap="none">
      {EDGES.map(({ edge, label, inwards }) => (
        <Inline key={edge} gap="none">
          <IconButton
            icon={Minus}
            label={`Cut less from the ${edge}`}
            onPress={() => onChange(moveEdge(crop, edge, -inwards))}
          />
          <Stack gap="none" align="center" style={{ minWidth: 44 }}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="label" aria-live="polite">
              {Math.round(Math.abs(crop[edge] - WHOLE[edge]) * 100)}%
            </Text>
          </Stack>
          <IconButton
            icon={Plus}
            label={`Cut more from the ${edge}`}
            onPress={() => onChange(moveEdge(crop, edge, inwards))}
          />
        </Inline>
      ))}
    </Inline>
  );
}
