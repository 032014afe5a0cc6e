import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { Folder } from '@/sdk/generated/client'
import { createFolderBodyNameMax } from '@/sdk/generated/schemas'
import { createFolderFormSchema, type FolderForm } from '@/services/folders/folders'

import { ConfirmDialog } from '../ConfirmDialog'
import { FormTextField } from '../FormTextField'

type Props = {
  /** The folder to rename; without it the dialog names a new one. */
  folder?: Folder
  onSubmit: (name: string) => void
  onDismiss: () => void
}

/** Asks for a folder's name. Mount it only while it is open, so that it starts afresh. */
export function FolderNameDialog({ folder, onSubmit, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm<FolderForm>({
    resolver: zodResolver(createFolderFormSchema(folder?.id)),
    defaultValues: { name: folder?.name ?? '' },
  })
  const { runAction: submitForm } = useAsyncAction(handleSubmit(({ name }) => onSubmit(name)))

  return (
    <ConfirmDialog
      isVisible
      icon={folder ? 'folder-edit-outline' : 'folder-plus-outline'}
      title={folder ? t('archive.renameFolder') : t('archive.newFolder')}
      confirmLabel={folder ? t('common.save') : t('archive.createFolder')}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('archive.folderName')}
        characterLimit={createFolderBodyNameMax}
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
    </ConfirmDialog>
  )
}
