import type { Simulation } from '@/test/simulation/simulation'
import { subscribe, unsubscribe } from 'node:diagnostics_channel'

const SOCKET_CHANNEL = 'net.client.socket'

/**
 * Invariant: the weather source receives two rounded coordinates, and nothing else uses the
 * network. Returns a function that removes the process-wide hooks.
 */
export function observeOutboundData({ device, assertInvariant }: Simulation) {
  const { weatherSource } = device.services
  const { get: getWeather } = weatherSource
  weatherSource.get = (...parameters) => {
    const json = JSON.stringify(parameters)
    const isRounded = /^\[-?\d+(\.\d\d?)?,-?\d+(\.\d\d?)?\]$/.test(json)
    assertInvariant(isRounded, `Outbound data: weather request with parameters=${json}`)
    return getWeather(...parameters)
  }

  const { fetch } = globalThis
  globalThis.fetch = async (url) => {
    assertInvariant(false, `Outbound data: fetch of url=${url}`)
    return Response.error()
  }
  const reportSocket = () => assertInvariant(false, 'Outbound data: a socket was opened')
  subscribe(SOCKET_CHANNEL, reportSocket)
  return () => {
    globalThis.fetch = fetch
    unsubscribe(SOCKET_CHANNEL, reportSocket)
  }
}
