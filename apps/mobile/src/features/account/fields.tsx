import { PASSWORD_LIMITS } from '@skingrade/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { IconButton } from '../../ui/Button';
import { FormField } from '../../ui/Field';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** What the keyboard's return key does. */
  onSubmitEditing: () => void;
}

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  return <FormField {...props} {...verbatim} label="Email" inputMode="email" autoComplete="email" />;
}

export function PasswordField<Values extends FieldValues>({
  label = 'Password',
  isNew,
  ...props
}: Props<Values> & { label?: string; isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...props}
      {...verbatim}
      label={label}
      hint={isNew ? `At least ${PASSWORD_LIMITS.min} characters.` : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          label={`${shown ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          icon={shown ? EyeOff : Eye}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
