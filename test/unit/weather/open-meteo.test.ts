import { createVirtualClock } from '@/dev/fakes/virtual-clock'
import { createOpenMeteoSource } from '@/lib/weather/open-meteo'
import { launchWithReadings } from '@/test/support/replies'
import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { setImmediate } from 'node:timers/promises'

const clock = createVirtualClock({ epochMs: 0, yieldToEventLoop: setImmediate })
const server = createServer()
let forecastUrl: string

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  forecastUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/forecast`
})

afterAll(() => {
  server.closeAllConnections()
  server.close()
})

afterEach(() => expect(clock.getTimerCount()).toBe(0))

const waitForRequest = () => once(server, 'request') as Promise<[IncomingMessage, ServerResponse]>

async function startRequest() {
  const report = createOpenMeteoSource(clock, forecastUrl).get(51.51, -0.17)
  const [request, response] = await waitForRequest()
  return { report, request, response }
}

function createBody(tempC: unknown, weatherCode: unknown) {
  const current = {
    time: '2027-01-07T12:00',
    interval: 900,
    temperature_2m: tempC,
    weather_code: weatherCode,
  }
  return JSON.stringify({ latitude: 51.5, longitude: -0.16, current })
}

test('sends the coordinates and nothing else', async () => {
  const { report, request, response } = await startRequest()
  response.end(createBody(11.5, 61))
  expect(await report).toEqual({ condition: 'light rain', tempC: 11.5 })
  expect(`${request.method} ${request.url}`).toBe(
    'GET /v1/forecast?latitude=51.51&longitude=-0.17&current=temperature_2m,weather_code'
  )
  expect(request.headers['cache-control']).toBe('no-store')
  expect(Object.keys(request.headers).sort()).toEqual([
    'accept',
    'accept-encoding',
    'cache-control',
    'connection',
    'host',
    'user-agent',
  ])
})

test.each([
  [0, 0, 'clear skies'],
  [-7.2, 75, 'heavy snow'],
  [18, 42, 'a sky I can’t make out'],
])('accepts %d °C with code %d', async (tempC, weatherCode, condition) => {
  const { report, response } = await startRequest()
  response.end(createBody(tempC, weatherCode))
  expect(await report).toEqual({ condition, tempC })
})

test.each<[string, (response: ServerResponse) => unknown]>([
  ['a null temperature', (response) => response.end(createBody(null, 3))],
  ['a null code', (response) => response.end(createBody(4, null))],
  ['plain text with status 200', (response) => response.end('Unexpected error while streaming')],
  ['truncated JSON', (response) => response.end(createBody(4, 3).slice(0, -5))],
  ['status 429', (response) => response.writeHead(429).end('{"error":true,"reason":"Limit"}')],
  ['status 203', (response) => response.writeHead(203).end(createBody(4, 3))],
  ['a connection reset', (response) => response.socket?.resetAndDestroy()],
])('rejects %s', async (_description, sendResponse) => {
  const { report, response } = await startRequest()
  sendResponse(response)
  await expect(report).rejects.toThrow()
})

test('closes the connection when the body has not ended after 5 s, and the summary is spoken', async () => {
  const app = await launchWithReadings(({ services }) => {
    services.weatherSource = createOpenMeteoSource(services.clock, forecastUrl)
  })
  void app.runtime.replies.requestStatus()
  const [, response] = await waitForRequest()
  const closeEvent = once(response, 'close')
  response.write('{"current":')
  await app.clock.advanceTime(4999)
  response.write(' ')
  expect(app.getSpokenTexts()).toEqual([])
  await app.clock.advanceTime(1)
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('weather unavailable')])
  await closeEvent
})
