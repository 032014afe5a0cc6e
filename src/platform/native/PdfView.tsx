import type { ReactElement } from 'react'
import { Platform, View } from 'react-native'
import Pdf from 'react-native-pdf'

import type { PdfLoadFailure, PdfViewProps } from '../pdf'

const FIT_WIDTH_POLICY = 0
const MAX_SCALE = 5

/** The library's errors have no code; both systems use this text for a missing or wrong password. */
function classifyError(error: Error): PdfLoadFailure {
  return error.message.startsWith('Password required') ? 'passwordRequired' : 'unreadable'
}

/** On iOS the library percent-decodes the path twice, which breaks on a `%` in the file name. */
function toSourceUri(uri: string): string {
  return Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri
}

/** Renders a local PDF file. */
export function PdfView({
  uri,
  password,
  onPageChange,
  onFailure,
  onLinkPress,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // iOS applies a password only while it loads the document.
      key={password}
      source={{ uri: toSourceUri(uri) }}
      password={password}
      style={{ flex: 1, backgroundColor: 'transparent' }}
      trustAllCerts={false}
      // The values of form fields are annotations.
      enableAnnotationRendering
      enableDoubleTapZoom
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      // The default is a download percentage, which flashes even for a local file.
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={(error) => onFailure(classifyError(error))}
      onPressLink={onLinkPress}
    />
  )
}
