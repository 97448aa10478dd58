import { gradeProduct } from '@skingrade/core';
import { useReference } from '../../data/reference';
import { DoseBar, doseText } from '../../ui/grade/DoseBar';
import { Card, Divider, Inline } from '../../ui/layout';
import { StatusTag } from '../../ui/grade/StatusTag';
import { Text } from '../../ui/Text';

const LIST = 'Water, Glycerin, Niacinamide, Propanediol, Squalane, Phenoxyethanol, Xanthan Gum, Tocopherol';

/** A short list, graded by the real engine. */
export function Example() {
  const result = gradeProduct({ inciText: LIST }, useReference());
  const item = result.ok ? result.grade.items[0] : undefined;
  if (!result.ok || !item || result.grade.lineIndex === null) return null;
  const { ingredients, lineIndex } = result.grade;

  const names = (listed: typeof ingredients) =>
    listed.map(({ text, activeId }, index) => (
      <Text key={text} variant={activeId ? 'label' : 'small'} color={activeId ? 'accent' : 'ink'}>
        {text}
        {index < listed.length - 1 && ', '}
      </Text>
    ));

  return (
    <Card>
      <Text variant="overline" color="muted">
        From most to least
      </Text>
      <Text variant="small">{names(ingredients.slice(0, lineIndex))}</Text>
      <Text variant="overline" color="muted">
        1% or less, in any order
      </Text>
      <Text variant="small">{names(ingredients.slice(lineIndex))}</Text>
      <Divider />
      <Inline spread wrap>
        <Text variant="strong">
          {item.name}, {doseText(item)}
        </Text>
        <StatusTag status={item.status} />
      </Inline>
      <DoseBar item={item} />
    </Card>
  );
}
