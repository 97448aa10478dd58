import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { Heading, Text } from './Text';
import { radius, space, useColors, type Space, type Tone } from './theme';

interface BoxProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: BoxProps) {
  return <View {...rest} style={[{ gap: space[gap], alignItems: align }, grow && styles.grow, style]} />;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: BoxProps & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

export function Card({ tone, style, ...rest }: BoxProps & { tone?: Tone }) {
  const colors = useColors();
  const backgroundColor = tone ? colors[`${tone}Soft`] : colors.surface;
  return (
    <Stack
      {...rest}
      style={[styles.card, { backgroundColor, borderColor: tone ? backgroundColor : colors.line }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

/** Rows on one card, with a rule between each two. */
export function List({ children }: { children: ReactNode }) {
  return (
    <Card gap="none" style={styles.list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <Stack>
      <Stack gap="xs">
        <Inline spread wrap>
          <Heading>{title}</Heading>
          {action}
        </Inline>
        {hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

/** Less than a `Section`: a small heading over a few rows. */
export function Group({ title, children }: Pick<SectionProps, 'title' | 'children'>) {
  return (
    <Stack gap="sm">
      <Heading variant="overline" color="muted">
        {title}
      </Heading>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: { padding: space.lg, borderRadius: radius.lg, borderWidth: 1 },
  list: { padding: 0, overflow: 'hidden' },
});
