import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'

import { DeleteAccountDialog } from './DeleteAccountDialog'
import { SignOutDialog } from './SignOutDialog'

/** Sign out and Delete account, each behind its dialog. */
export function AccountSection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null)
  const closeDialog = (): void => setOpenDialog(null)

  function openExport(): void {
    closeDialog()
    navigation.navigate('ExportArchive')
  }

  return (
    <>
      <CardList>
        <ListRow
          icon="logout"
          title={t('settings.signOut')}
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings.deleteAccount')}
          hasChevron={false}
          onPress={() => setOpenDialog('delete')}
        />
      </CardList>
      {openDialog === 'signOut' && <SignOutDialog onDismiss={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteAccountDialog onExport={openExport} onDismiss={closeDialog} />
      )}
    </>
  )
}
