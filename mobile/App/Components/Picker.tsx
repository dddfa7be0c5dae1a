import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { styled } from 'styled-components/native';

import { color, sizes, space } from 'App/Theme';

import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import type { Choice } from './Segmented';
import { Text } from './Text';
import { fieldBox, type FieldTexts, Labelled, TextField } from './TextField';
import { Touchable } from './Touchable';

const SEARCH_ABOVE_COUNT = 12;

interface ChoiceListProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const Box = styled(Touchable)<{ $invalid: boolean; $disabled?: boolean }>`
  ${fieldBox}
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

const Option = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.m}px;
  min-height: ${sizes.touch}px;
  border-bottom-width: 1px;
  border-bottom-color: ${color('line')};
`;

function ChoiceList<Value>({ label, options, value, onChange }: ChoiceListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();

  return (
    <>
      {options.length > SEARCH_ABOVE_COUNT && (
        <TextField label={t('common.search')} value={search} onChangeText={setSearch} autoCorrect={false} />
      )}
      <View role="radiogroup" aria-label={label} style={{ flexShrink: 1 }}>
        <FlatList
          data={options.filter((option) => option.label.toLowerCase().includes(wanted))}
          keyExtractor={(option) => String(option.value)}
          initialNumToRender={20}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<Text tone="muted">{t('common.noMatch')}</Text>}
          renderItem={({ item }) => (
            <Option role="radio" aria-checked={item.value === value} onPress={() => onChange(item.value)}>
              <Icon name={item.value === value ? 'radiobox-marked' : 'radiobox-blank'} tone="hive" />
              <Text>{item.label}</Text>
            </Option>
          )}
        />
      </View>
    </>
  );
}

type PickerProps<Value> = ChoiceListProps<Value> & FieldTexts & { disabled?: boolean };

/** A field that opens a list to choose from, with a search when the list is long. */
export function Picker<Value>({
  hint,
  error,
  disabled,
  onChange,
  ...list
}: PickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = list.options.find((option) => option.value === list.value)?.label ?? '';

  const close = (): void => setIsOpen(false);
  const choose = (value: Value): void => {
    close();
    onChange(value);
  };

  return (
    <Labelled label={list.label} hint={hint} error={error}>
      <Box
        aria-label={`${list.label}: ${chosen}`}
        disabled={disabled}
        $disabled={disabled}
        $invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      >
        <Text numberOfLines={1}>{chosen}</Text>
        <Icon name="chevron-down" tone="muted" />
      </Box>
      <Dialog visible={isOpen} title={list.label} onClose={close}>
        <ChoiceList {...list} onChange={choose} />
        <ActionButton label={t('common.cancel')} kind="secondary" onPress={close} />
      </Dialog>
    </Labelled>
  );
}
