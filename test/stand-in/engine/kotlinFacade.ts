import * as engineBuild from '../../../build/engine/js/engine';

/** The declarations that test/stand-in/kotlin/js exports from the JavaScript build of the engine. */
export const kotlinFacade = engineBuild.app.knurl.standin;
