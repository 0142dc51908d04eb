/** The `screenOptions` of a stack whose screens draw their own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 the default swipes back from anywhere, including a drag on a chart or a form.
  fullScreenGestureEnabled: false,
};
