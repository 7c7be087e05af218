import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { CustomShoppingItem } from '@/api/schema.gen';
import { Button, Column, FormField, IconButton, Row } from '@/components';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { spacing } from '@/theme';
import { CheckRow } from './CheckRow';
import { deleteCustomItem, saveCustomItem } from './commands';
import { SectionCard } from './SectionCard';

const MAX_NAME_LENGTH = 80;

/** The user's own items, and the field that adds one. */
export function CustomItems({ items }: { items: readonly CustomShoppingItem[] }): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const save = useCommand(saveCustomItem);
  const remove = useCommand(deleteCustomItem);
  const form = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('shopping.nameRequired')) })),
  });
  const submit = form.handleSubmit(({ name }) => save.run({ name, isChecked: false }, () => form.reset()));

  function deleteItem(item: CustomShoppingItem): void {
    remove.run(item.id, () =>
      showToast({ message: t('shopping.deleted', { name: item.name }), onUndo: () => save.run(item) }),
    );
  }

  return (
    <SectionCard title={t('shopping.own')} icon="create" tone="neutral">
      {items.map((item) => (
        <Row key={item.id}>
          <Column isFlexible>
            <CheckRow
              name={item.name}
              isChecked={item.isChecked}
              onChange={(isChecked) => save.run({ ...item, isChecked })}
            />
          </Column>
          <IconButton
            icon="trash-outline"
            variant="dangerText"
            label={t('shopping.deleteLabel', { name: item.name })}
            onPress={() => deleteItem(item)}
          />
        </Row>
      ))}
      <Column gap="sm" style={styles.form}>
        <FormField
          control={form.control}
          name="name"
          label={t('shopping.addLabel')}
          placeholder={t('shopping.addPlaceholder')}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => void submit()}
        />
        <Button label={t('common:add')} icon="add" variant="secondary" isCompact onPress={() => void submit()} />
      </Column>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ form: { paddingVertical: spacing.md } });
