/** The last row of a card, which turns into a field for a new task or step. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextField } from '@/components/ui/TextField';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { SPACING } from '@/constants/tokens';
import type { TitleDraftSetting } from '@/store/task-drafts';

import { type SaveTitle, useTitleDraft } from './use-title-draft';

interface AddRowProps {
  label: string;
  draftSetting: TitleDraftSetting;
  /** Shows the field with the keyboard. A kept draft also shows it, without the keyboard. */
  isEditing: boolean;
  onEditingChange(isEditing: boolean): void;
  onSave: SaveTitle;
}

export function AddRow({ label, draftSetting, isEditing, onEditingChange, onSave }: AddRowProps): ReactNode {
  const { fieldProps, submitTitle } = useTitleDraft(draftSetting, onSave);

  if (!isEditing && fieldProps.value === '') {
    return (
      <ListRow
        title={label}
        titleColor="primary"
        leading={<Icon name="add" size={26} color="primary" />}
        trailing={null}
        onPress={() => onEditingChange(true)}
      />
    );
  }
  return (
    <TextField
      {...fieldProps}
      label={label}
      isLabelHidden
      placeholder={label}
      shape="pill"
      autoFocus={isEditing}
      submitBehavior="submit"
      onFocus={() => onEditingChange(true)}
      onBlur={() => onEditingChange(false)}
      trailing={<RoundButton icon="add" label={TASK_STRINGS.add} variant="primary" onPress={submitTitle} />}
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACING.md } });
