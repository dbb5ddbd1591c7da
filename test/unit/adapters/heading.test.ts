import { createHeadingSource } from '@/adapters/sensors/heading'
import { createAdapterContext, recordSamples } from '@/test/support/adapter-context'

function setUpHeading() {
  const context = createAdapterContext('ios')
  const remove = jest.fn()
  const watchHeadingAsync = jest.fn().mockResolvedValue({ remove })
  const source = createHeadingSource({ watchHeadingAsync }, async () => true, context)
  return { ...context, source, watchHeadingAsync, remove }
}

test.each([
  [{ trueHeading: 92, magHeading: 90 }, [92]],
  [{ trueHeading: -1, magHeading: 90 }, [90]],
  [{ trueHeading: -12, magHeading: 2 }, [348]],
  [{ trueHeading: -1, magHeading: -1 }, []],
])('%j gives the headings %j', (event, expectedHeadings) => {
  const { source, watchHeadingAsync } = setUpHeading()
  const { samples } = recordSamples(source)
  watchHeadingAsync.mock.calls[0][0](event)
  expect(samples.map(({ headingDeg }) => headingDeg)).toEqual(expectedHeadings)
})

test('listeners share one watch, which is removed even if it starts after they left', async () => {
  const { source, watchHeadingAsync, remove, clock } = setUpHeading()
  for (const { unsubscribe } of [source, source].map(recordSamples)) unsubscribe()
  await clock.advanceTime(0)
  expect(watchHeadingAsync).toHaveBeenCalledTimes(1)
  expect(remove).toHaveBeenCalledTimes(1)
})

test('the watch restarts after it is rejected and after an error ends it', async () => {
  const { source, watchHeadingAsync, clock } = setUpHeading()
  watchHeadingAsync.mockRejectedValueOnce(new Error('Location services are disabled'))
  const { unsubscribe } = recordSamples(source)
  await clock.advanceTime(0)
  await clock.advanceTime(5000)
  watchHeadingAsync.mock.calls[1][1]('Heading failure')
  await clock.advanceTime(5000)
  expect(watchHeadingAsync).toHaveBeenCalledTimes(3)
  watchHeadingAsync.mock.calls[2][1]('Heading failure')
  unsubscribe()
  expect(clock.getTimerCount()).toBe(0)
})
