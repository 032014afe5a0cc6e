import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { CopyButton } from './CopyButton'
import { callDevRoute } from './devApi'
import { PanelSection } from './PanelSection'

type Mail = { id: number; to: string; subject: string; text: string; code: string | null }

const POLL_INTERVAL_MS = 1_500
const VISIBLE_MAIL_COUNT = 3

/** The newest mails of the server's fake mailer. */
export function MailSection(): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['mails'],
    queryFn: () => callDevRoute<{ mails: Mail[] }>('GET', '/mails'),
    refetchInterval: POLL_INTERVAL_MS,
  })
  const mails = data?.mails.slice(0, VISIBLE_MAIL_COUNT) ?? []

  return (
    <PanelSection title="E-mails">
      {error && <p className="panel-row panel-error">{error.message}</p>}
      {!error && mails.length === 0 && (
        <p className="panel-row">Sign-in codes and notices appear here</p>
      )}
      {mails.map(({ id, to, subject, text, code }) => (
        <div key={id} className="panel-row">
          <details className="panel-description panel-mail">
            <summary>
              {code ? <code className="panel-code">{code}</code> : subject}
              <p>{to}</p>
            </summary>
            <p>{text}</p>
          </details>
          {code && <CopyButton text={code} />}
        </div>
      ))}
    </PanelSection>
  )
}
