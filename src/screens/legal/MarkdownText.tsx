import { Markdown, RuleType, type NativeOptions } from 'markdown-to-jsx/native'
import type { ReactNode } from 'react'

import { Text } from '@/components/Text'
import type { Palette } from '@/config/colors'
import { fontFamilies } from '@/config/typography'
import { useColors } from '@/hooks/useColors'
import { getPlatform } from '@/platform'
import { showError } from '@/services/toasts'

const ALLOWED_URL_PATTERN = /^(https?|mailto|tel):/i

const HEADING_OVERRIDES = Object.fromEntries(
  ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((tag) => [tag, { props: { role: 'heading' } }]),
)

function createStyles(colors: Palette): NativeOptions['styles'] {
  const text = {
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    lineHeight: 22,
    color: colors.text,
  }
  // The family carries the weight; a `fontWeight` on top would select Android's system font.
  const strong = { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } as const
  const heading = {
    ...text,
    ...strong,
    fontSize: 17,
    lineHeight: 24,
    marginTop: 12,
    marginBottom: 6,
  }
  const subheading = { ...heading, fontSize: 15 }
  return {
    text,
    strong,
    paragraph: { ...text, marginBottom: 10 },
    heading1: heading,
    heading2: heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    listItemBullet: text,
    listItemNumber: text,
    link: { color: colors.primary, textDecorationLine: 'underline' },
    codeInline: { color: colors.text, backgroundColor: colors.inset },
    codeBlock: { backgroundColor: colors.inset },
    tableHeader: { backgroundColor: colors.inset },
    tableHeaderText: strong,
  }
}

function openLink(url: string): void {
  if (ALLOWED_URL_PATTERN.test(url)) getPlatform().links.openUrl(url).catch(showError)
}

/** An image becomes its description, because loading it would contact another host. */
const renderRule: NativeOptions['renderRule'] = (renderDefault, node, _renderChildren, state) =>
  node.type === RuleType.image ? <Text key={state.key}>{node.alt}</Text> : renderDefault()

/** Renders Markdown in the app's type. HTML in it shows as text. */
export function MarkdownText({ markdown }: { markdown: string }): ReactNode {
  const styles = createStyles(useColors())
  return (
    <Markdown
      options={{
        styles,
        renderRule,
        overrides: HEADING_OVERRIDES,
        onLinkPress: openLink,
        disableParsingRawHTML: true,
        forceBlock: true,
      }}
    >
      {markdown}
    </Markdown>
  )
}
