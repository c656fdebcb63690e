import {t} from '@lingui/core/macro'

/** Fills the first rows until the user has habits of their own. */
export const POPULAR = '👍 ❤️ 😂 🎉 🙏 👀 🤙 😊 😭 🔥 👏 🤔 💯 ☕'.split(' ')

/** Nothing newer than Emoji 13, which the oldest supported phones can draw. */
export const unicodeGroups = (): {name: string; emoji: string[]}[] =>
  [
    {
      name: t`顔`,
      emoji:
        '😀 😃 😄 😁 😆 😅 🤣 😂 🙂 🙃 😉 😊 😇 🥰 😍 🤩 😘 ☺️ 😚 🥲 😋 😛 😜 🤪 🤗 🤭 🤫 🤔 🤐 🤨 😐 😑 😶 😏 😒 🙄 😬 😌 😔 😪 🤤 😴 😷 🤒 🤕 🤢 🤧 🥵 🥶 🥴 😵 🤯 🥳 😎 🤓 🧐 😕 😟 😮 😲 😳 🥺 😨 😰 😢 😭 😱 😖 😣 😞 😓 😩 🥱 😤 😡 😈 💀 💩 🤡 👹 👺 👻 👽 🤖',
    },
    {
      name: t`手と人`,
      emoji:
        '👍 👎 👏 🙌 👐 🤲 🤝 🙏 👋 ✋ 🖖 👌 🤏 ✌️ 🤞 🤟 🤘 🤙 👈 👉 👆 👇 ☝️ ✊ 👊 💪 ✍️ 👀 🧠 🫂 🙇 🙋 🙆 🙅 💁 🤦 🤷 🏃 🚶 💃 🧘 🛌 👶 🥷',
    },
    {
      name: t`ハートと記号`,
      emoji:
        '❤️ 🧡 💛 💚 💙 💜 🤎 🖤 🤍 💔 💕 💞 💓 💗 💖 💘 💯 💢 💥 💫 💦 💨 💤 💬 ✨ ⭐ 🌟 ⚡ 🔥 🎵 🎶 💮 ⭕ ❌ ✅ ❓ ❗ ‼️ ⁉️ ⚠️ 🚫 🔰 ♨️ 🆗 🆕 🆒 🆙 🈵 🉐 ㊗️ ㊙️ ➕',
    },
    {
      name: t`動物と自然`,
      emoji:
        '🐶 🐱 🐈 🐭 🐹 🐰 🦊 🐻 🐼 🐨 🐯 🦁 🐮 🐷 🐸 🐵 🙈 🐴 🦌 🐑 🦦 🦥 🐔 🐣 🐧 🐦 🦆 🦉 🦩 🐢 🐍 🐉 🦖 🐳 🐬 🦭 🐟 🐡 🦈 🐙 🦀 🦐 🐌 🦋 🐝 🐾 🌸 🌹 🌻 🌷 💐 🌱 🌿 🍀 🌲 🌾 🍁 🍄 ☀️ ⛅ ☁️ ☔ ❄️ ⛄ 🌈 🌊 🌙 🌕 🌏 🗻',
    },
    {
      name: t`食べ物`,
      emoji:
        '🍙 🍚 🍛 🍜 🍣 🍱 🍤 🍢 🍥 🥟 🍲 🍝 🍕 🍔 🍟 🥪 🍞 🥐 🍳 🧀 🥩 🍗 🥗 🍠 🍘 🍡 🍧 🍦 🍩 🍪 🎂 🍰 🍫 🍬 🍮 🥞 🍎 🍊 🍋 🍌 🍉 🍇 🍓 🍑 🍒 🍅 🍆 🌽 🥕 🌰 ☕ 🍵 🥛 🧋 🍶 🍺 🍻 🥂 🍷 🥃',
    },
    {
      name: t`行事と遊び`,
      emoji:
        '🎉 🎊 🎈 🎁 🎍 🎎 🎏 🎋 🎐 🎆 🎑 🎃 🎄 🏮 🏆 🥇 ⚽ ⚾ 🏀 🏐 🎾 🏓 ⛳ 🎣 🎿 🎯 🎮 🎲 🀄 🧩 🎨 🎬 🎤 🎧 🎸 🎹 🥁 🧶',
    },
    {
      name: t`場所と物`,
      emoji:
        '🏠 🏢 🏫 🏥 🏪 🏯 ⛩️ 🗼 🗾 ⛺ 🌅 🌃 🚃 🚄 🚌 🚗 🚲 ✈️ 🚀 🚢 ⏰ ⌛ 📱 💻 📷 📺 📻 💡 📚 📖 📝 ✏️ 📌 📅 📈 ✉️ 📮 📦 💰 🔑 🔒 🔧 🔔 📣 💊 🛁 🧹 👓 👘 👑 💎',
    },
  ].map(({name, emoji}) => ({name, emoji: emoji.split(' ')}))
