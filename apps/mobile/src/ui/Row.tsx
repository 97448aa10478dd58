import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { useLargeText } from './text-scale';
import { space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Stands in place of the chevron. In a row that can be pressed, it must not be a control. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
}

/** One row of a `List`. */
export function Row({ title, detail, leading, trailing, children, onPress }: Props) {
  const stacked = useLargeText();
  const content = (
    <>
      {!stacked && leading}
      <Stack gap="xs" grow>
        {stacked && !!(leading ?? trailing) && (
          <Inline wrap>
            {leading}
            {trailing}
          </Inline>
        )}
        <View>
          <Text variant="strong">{title}</Text>
          {!!detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </Stack>
      {(!stacked && trailing) || (onPress && <Icon glyph={ChevronRight} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
