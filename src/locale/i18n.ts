import {i18n} from '@lingui/core'
import {
  type CompiledMessage,
  compileMessage,
} from '@lingui/message-utils/compileMessage'

import {getOrCreate} from '#/lib/collections'

import messages from './ja.json'

// Compiling a message when it is first shown keeps a build step out of every command.
const compiled = new Map<string, CompiledMessage>()
i18n.setMessagesCompiler(message =>
  getOrCreate(compiled, message, () => compileMessage(message)),
)
i18n.loadAndActivate({locale: 'ja', messages})
