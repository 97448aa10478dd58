export const DISCLAIMER =
  'SkinGrade is educational. It does not diagnose or treat, and is no substitute for medical advice. For any concern about your skin, see a dermatologist.';
