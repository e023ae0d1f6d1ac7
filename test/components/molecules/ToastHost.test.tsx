import { act, fireEvent, render, screen, within } from '@testing-library/react-native'

import ToastHost from '@ripline/components/molecules/ToastHost'
import BottomSheet from '@ripline/components/molecules/BottomSheet'
import {
    showErrorToast,
    showSuccessToast,
    showUndoToast,
} from '@ripline/components/molecules/toast'

jest.useFakeTimers()

function createApp({ isSheetVisible }: { isSheetVisible: boolean }) {
    return (
        <>
            <ToastHost />
            <BottomSheet visible={isSheetVisible} title="Part" onClose={jest.fn()}>
                {null}
            </BottomSheet>
        </>
    )
}

it('runs Undo and hides the toast', () => {
    const onUndo = jest.fn()
    render(<ToastHost />)
    act(() => showUndoToast('Rush removed', onUndo))

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }))

    expect(onUndo).toHaveBeenCalledTimes(1)
    expect(screen.queryByText('Rush removed')).toBeNull()
})

it('keeps a toast after the sheet that showed it closes', () => {
    render(createApp({ isSheetVisible: true }))
    act(() => showSuccessToast('Saved'))

    screen.rerender(createApp({ isSheetVisible: false }))

    expect(screen.getByText('Saved')).toBeOnTheScreen()
})

it('does not repeat an expired toast when the sheet closes', () => {
    render(createApp({ isSheetVisible: true }))
    act(() => showSuccessToast('Saved'))
    act(() => jest.advanceTimersByTime(3000))

    screen.rerender(createApp({ isSheetVisible: false }))

    expect(screen.queryByText('Saved')).toBeNull()
})

it('shows a toast inside the open sheet after an earlier toast has expired', () => {
    render(createApp({ isSheetVisible: false }))
    act(() => showSuccessToast('Saved'))
    screen.rerender(createApp({ isSheetVisible: true }))
    act(() => jest.advanceTimersByTime(3000))

    act(() => showErrorToast('Could not save'))

    expect(within(screen.getByLabelText('Part')).getByText('Could not save')).toBeOnTheScreen()
})
