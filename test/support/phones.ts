import { FakeApiClient } from '../../dev/FakeApiClient'
import { TEST_ACCOUNT, TestPhone } from './TestPhone'

const openPhones: TestPhone<FakeApiClient>[] = []

afterEach(() => Promise.all(openPhones.splice(0).map(phone => phone.stop())))

/** Returns a phone on which the app has not started. It is stopped after the test. */
export function createPhone(apiClient = new FakeApiClient()) {
    const phone = new TestPhone(apiClient)
    openPhones.push(phone)
    return phone
}

/** Returns a phone with a new, synced account and the sample catalogue. */
export async function createSignedInPhone(apiClient = new FakeApiClient(), account = TEST_ACCOUNT) {
    const phone = createPhone(apiClient)
    await phone.signUp(account)
    return phone
}

/** Returns another phone of the account that `phone` signed up. */
export async function createSecondPhone(phone: TestPhone<FakeApiClient>) {
    const secondPhone = createPhone(phone.apiClient)
    await secondPhone.signIn()
    return secondPhone
}

/** Cuts the phone's network and its sync events. A manual sync still reaches the fake server. */
export function goOffline(phone: TestPhone<FakeApiClient>) {
    phone.connectivity.setValue(false)
}
