import { createPermissionService } from '@/adapters/permissions'
import { PERMISSION_NAMES } from '@/lib/device/permissions'

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true }
const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const DENIED = { status: 'denied', granted: false, canAskAgain: true }

/** `responses` is the system's state; a prompt stores `answer` in it. */
function setUpPermissions(platform, responses = {}, answer = GRANTED) {
  const createCalls = (name, infix = '') => ({
    [`get${infix}PermissionsAsync`]: async () => responses[name] ?? UNDETERMINED,
    [`request${infix}PermissionsAsync`]: async () => (responses[name] = answer),
  })
  const libraries = {
    pedometer: createCalls('motion'),
    location: {
      ...createCalls('locationWhenInUse', 'Foreground'),
      ...createCalls('locationAlways', 'Background'),
    },
    recognition: {
      ...createCalls('microphone', 'Microphone'),
      ...createCalls('speechRecognition', 'SpeechRecognizer'),
    },
    camera: createCalls('camera', 'Camera'),
    notifications: createCalls('notifications'),
  }
  const requests = new Map()
  const history = {
    wasRequested: (name) => requests.get(name),
    setRequested: (name, value) => requests.set(name, value),
  }
  return createPermissionService(libraries, history, platform)
}

test.each(PERMISSION_NAMES)('requesting %s changes only its own status', async (requestedName) => {
  const service = setUpPermissions('ios')
  expect(await service.requestPermission(requestedName)).toBe('granted')
  expect(await Promise.all(PERMISSION_NAMES.map(service.getStatus))).toEqual(
    PERMISSION_NAMES.map((name) => (name === requestedName ? 'granted' : 'undetermined'))
  )
})

test.each([
  [DENIED, 'denied'],
  [{ ...DENIED, canAskAgain: false, ios: { accuracy: 'reduced' } }, 'blocked'],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ ...GRANTED, android: { accuracy: 'fine' } }, 'granted'],
])('the location response %j is %s', async (locationWhenInUse, expectedStatus) => {
  const service = setUpPermissions('ios', { locationWhenInUse })
  expect(await service.getStatus('locationWhenInUse')).toBe(expectedStatus)
})

test('a refused Always upgrade stays blocked after a relaunch, until "Allow Once" expires', async () => {
  const responses = { locationWhenInUse: GRANTED }
  const service = setUpPermissions('ios', responses, UNDETERMINED)
  expect(await service.requestPermission('locationAlways')).toBe('blocked')
  responses.locationWhenInUse = UNDETERMINED
  await service.requestPermission('locationWhenInUse')
  responses.locationWhenInUse = GRANTED
  expect(await service.getStatus('locationAlways')).toBe('undetermined')
})

test('Android notifications count as denied only after a prompt', async () => {
  const service = setUpPermissions('android', { notifications: DENIED }, DENIED)
  expect(await service.getStatus('notifications')).toBe('undetermined')
  expect(await service.requestPermission('notifications')).toBe('denied')
})

test('Android has no speech recognition permission', async () => {
  expect(await setUpPermissions('android').getStatus('speechRecognition')).toBe('notApplicable')
})
