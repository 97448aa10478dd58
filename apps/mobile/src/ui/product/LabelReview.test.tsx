import { bundledReference, readLabel } from '@skingrade/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { LabelReview } from './LabelReview';

function review(inciText) {
  const onChange = jest.fn();
  const result = readLabel(inciText, bundledReference);
  render(<LabelReview result={result} inciText={inciText} keepAsTyped={[]} onChange={onChange} />);
  return onChange;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('keeps the percentage of a name that the user picks', () => {
  const onChange = review('Aqua, Retinl 0.1%, Glycerin');
  press('Retinal');
  expect(onChange).toHaveBeenCalledWith({ inciText: 'Aqua, Retinal 0.1%, Glycerin' });
});

it('offers the one name that an unrecognised one is close to', () => {
  const onChange = review('Aqua, Bakuchial, Glycerin');
  press('Yes: read Bakuchial as Bakuchiol');
  expect(onChange).toHaveBeenCalledWith({ inciText: 'Aqua, Bakuchiol, Glycerin' });
});

it('folds a long run of repairs away until it is asked for', () => {
  review('Aqua Niacinamide Glycerin Squalane Urea Caffeine Carbomer Phenoxyethanol');
  expect(screen.getAllByRole('button', { name: /^Undo/ })).toHaveLength(5);
  press('Show all 7 repairs');
  expect(screen.getAllByRole('button', { name: /^Undo/ })).toHaveLength(7);
});
