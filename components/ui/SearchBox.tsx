import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { kitStrings } from '@/locales/kit';
import { space } from '@/theme';
import { IconButton } from './IconButton';
import { KeyHint } from './KeyHint';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  keyHint?: string;
}

/** The label is shown as the placeholder. */
export function SearchBox({ keyHint, trailing, ref, ...field }: Props): ReactElement {
  const t = useStrings(kitStrings);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const clear = () => {
    field.onChangeText('');
    input.current?.focus();
  };
  return (
    <TextField
      ref={input}
      hideLabel
      icon="search"
      placeholder={field.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...field}
      trailing={
        <>
          {field.value ? (
            <IconButton icon="close" label={t('clearSearch')} onPress={clear} />
          ) : keyHint ? (
            <View style={{ marginRight: space.sm }}>
              <KeyHint keys={keyHint} />
            </View>
          ) : null}
          {trailing}
        </>
      }
    />
  );
}
