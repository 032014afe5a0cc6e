import { createConnection, createMessage } from '../../../dev/testing/factories'
import { filterArchive, type DateFilter } from './archiveFilter'

const connection = createConnection()
const today = '2027-01-08'
const FIRST_OF_MARCH = { firstDay: '2026-03-01', lastDay: '2026-03-01' }

function createMessageAt(localTime: string, folderId: string | null = null) {
  return createMessage(connection, { sentAt: new Date(localTime).toISOString(), folderId })
}

test.each<[DateFilter, string, number]>([
  [FIRST_OF_MARCH, '2026-02-28T23:59', 0],
  [FIRST_OF_MARCH, '2026-03-01T00:00', 1],
  [FIRST_OF_MARCH, '2026-03-01T23:59', 1],
  [FIRST_OF_MARCH, '2026-03-02T00:00', 0],
  ['last30Days', '2026-12-08T23:59', 0],
  ['last30Days', '2026-12-09T00:00', 1],
  ['last90Days', '2026-10-09T23:59', 0],
  ['last90Days', '2026-10-10T00:00', 1],
  ['thisYear', '2026-12-31T23:59', 0],
  ['thisYear', '2027-01-01T00:00', 1],
  ['lastYear', '2026-12-31T23:59', 1],
  ['lastYear', '2027-01-01T00:00', 0],
])(
  'filter %j and a message of %s local time give %i results',
  (dateFilter, localTime, expectedCount) => {
    const results = filterArchive([createMessageAt(localTime)], {
      folderId: null,
      dateFilter,
      today,
    })

    expect(results).toHaveLength(expectedCount)
  },
)

test('combines the folder with the date', () => {
  const expected = createMessageAt('2026-05-01T12:00', 'tax')
  const messages = [
    createMessageAt('2027-01-02T12:00', 'tax'),
    createMessageAt('2026-06-01T12:00'),
    expected,
  ]

  expect(filterArchive(messages, { folderId: 'tax', dateFilter: 'lastYear', today })).toEqual([
    expected,
  ])
})
