export interface ScoreSliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}
