/** Each snippet is compiled as the body of a class that extends a platform class, as real code is. */
export function wrapSnippet(className: string, snippet: string): string {
  return `package app.knurl.android.planted

import android.accessibilityservice.AccessibilityService
import android.view.KeyEvent
import app.knurl.android.access.isAccessGranted
import app.knurl.android.service.ServiceSession
import app.knurl.engine.Engine
import app.knurl.engine.Scheduler
import app.knurl.engine.calls.DeviceCall
import app.knurl.engine.calls.ToastCall
import app.knurl.engine.service.Access

class ${className}(val engine: Engine, val session: ServiceSession?) : AccessibilityService() {
    ${snippet}
}
`;
}

export const CORRECT_SNIPPET =
  'fun run(event: KeyEvent): Boolean = engine.onKeyDown(event.keyCode, 0, packageName, event.eventTime)';

export const PLANTED_MISTAKES = [
  {
    mistake: 'a syntax error',
    expectedCode: 'SYNTAX',
    snippet: 'fun run() { engine.stopMacros( }',
  },
  {
    mistake: 'a missing import of an engine class',
    expectedCode: 'UNRESOLVED_REFERENCE',
    snippet: 'fun run() = engine.setPause(Pause())',
  },
  {
    mistake: 'a missing import of a function',
    expectedCode: 'UNRESOLVED_REFERENCE',
    snippet: 'fun run() { runGuarded { engine.stopMacros() } }',
  },
  {
    mistake: 'a missing import of an Android class',
    expectedCode: 'UNRESOLVED_REFERENCE',
    snippet: 'fun run() { startActivity(Intent()) }',
  },
  {
    mistake: 'a misspelt engine method',
    expectedCode: 'UNRESOLVED_REFERENCE',
    snippet: 'fun run() { engine.stopMacro() }',
  },
  {
    mistake: 'a misspelt method of the Android layer',
    expectedCode: 'UNRESOLVED_REFERENCE',
    snippet: 'fun run() { session?.requestRefesh() }',
  },
  {
    mistake: 'a misspelt enum entry',
    expectedCode: 'UNRESOLVED_REFERENCE',
    snippet: 'fun run() { isAccessGranted(this, Access.OVERLAYS) }',
  },
  {
    mistake: 'a missing argument',
    expectedCode: 'NO_VALUE_FOR_PARAMETER',
    snippet: 'fun run(event: KeyEvent) { engine.onKeyUp(event.keyCode, event.scanCode, "device") }',
  },
  {
    mistake: 'an extra argument',
    expectedCode: 'TOO_MANY_ARGUMENTS',
    snippet: 'fun run() { isAccessGranted(this, Access.OVERLAY, true) }',
  },
  {
    mistake: 'an argument of the wrong type',
    expectedCode: 'ARGUMENT_TYPE_MISMATCH',
    snippet: 'fun run(event: KeyEvent) { engine.onKeyUp(event.keyCode, "device", 0, 0L) }',
  },
  {
    mistake: 'a missing override',
    expectedCode: 'ABSTRACT_MEMBER_NOT_IMPLEMENTED',
    snippet: 'class Clock : Scheduler { override fun getUptimeMs() = 0L }',
  },
  {
    mistake: 'an incomplete when',
    expectedCode: 'NO_ELSE_IN_WHEN',
    snippet: 'fun run(call: DeviceCall) { when (call) { is ToastCall -> disableSelf() } }',
  },
  {
    mistake: 'a call on a nullable value',
    expectedCode: 'UNSAFE_CALL',
    snippet: 'fun run() { session.requestRefresh() }',
  },
  {
    mistake: 'a call of a private method',
    expectedCode: 'INVISIBLE_REFERENCE',
    snippet: 'fun run() { session?.refreshOutputs() }',
  },
  {
    mistake: 'a missing return',
    expectedCode: 'NO_RETURN_IN_FUNCTION_WITH_BLOCK_BODY',
    snippet: 'override fun onKeyEvent(event: KeyEvent): Boolean { engine.stopMacros() }',
  },
];
