import { renderHook } from '@testing-library/react-native'

import { DOUBLE_TAP_INTERVAL_MS, useSingleSubmit } from '@ripline/hooks/useSingleSubmit'

jest.useFakeTimers()

const renderSubmit = (save: () => unknown) => renderHook(() => useSingleSubmit(save)).result.current

it('ignores the second tap of a double tap', async () => {
    const save = jest.fn()
    const submit = renderSubmit(save)

    await submit()
    jest.advanceTimersByTime(150)
    await submit()

    expect(save).toHaveBeenCalledTimes(1)
})

it('ignores a call while the first is pending', async () => {
    const save = jest.fn(() => new Promise(() => {}))
    const submit = renderSubmit(save)

    void submit()
    jest.advanceTimersByTime(10_000)
    await submit()

    expect(save).toHaveBeenCalledTimes(1)
})

it('accepts a call after the double-tap interval', async () => {
    const save = jest.fn()
    const submit = renderSubmit(save)

    await submit()
    jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS)
    await submit()

    expect(save).toHaveBeenCalledTimes(2)
})

it('accepts a retry immediately after a failure', async () => {
    const save = jest.fn().mockRejectedValueOnce(new Error('write failed'))
    const submit = renderSubmit(save)

    await expect(submit()).rejects.toThrow('write failed')
    await submit()

    expect(save).toHaveBeenCalledTimes(2)
})
