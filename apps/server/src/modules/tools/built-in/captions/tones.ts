export interface CaptionTone {
  label: string
  aliases: string[]
  /** For the model. */
  manner: string
  /** For simple drafts in English. `%` is the topic. They claim nothing about it. */
  openings: [string, string, string]
  lines: [string, string, string]
}

export const TONES = {
  usual: {
    label: 'My usual',
    aliases: ['default', 'natural', 'neutral', 'my voice'],
    manner: 'their usual one',
    openings: ['%', 'Today: %', "Let's talk about %"],
    lines: [
      "I've been looking forward to sharing this one.",
      "Here's a closer look.",
      "Tell me what you'd like to know.",
    ],
  },
  friendly: {
    label: 'Friendly',
    aliases: ['warm', 'casual', 'chatty', 'cozy', 'cosy', 'relaxed', 'heartfelt'],
    manner: 'warm and chatty',
    openings: ['Just for you: %', 'Come and see: %', 'Can we talk about %?'],
    lines: ['I thought you might like this one.', "So glad you're here for it.", "I'd love to hear your take."],
  },
  playful: {
    label: 'Playful',
    aliases: ['funny', 'fun', 'witty', 'humorous', 'cheeky', 'silly'],
    manner: 'playful and funny',
    openings: ['Current obsession: %', 'Nobody asked, but: %', 'Breaking news: %'],
    lines: ['No, I will not be calm about it.', "You're welcome.", 'More on this story as it develops.'],
  },
  inspiring: {
    label: 'Inspiring',
    aliases: ['inspirational', 'motivational', 'motivating', 'uplifting', 'encouraging'],
    manner: 'encouraging',
    openings: ['This is your sign: %', 'One step at a time: %', 'A reminder for today: %'],
    lines: ["You don't have to feel ready to begin.", 'Small things add up.', 'Start where you are.'],
  },
  informative: {
    label: 'Informative',
    aliases: ['educational', 'helpful', 'practical'],
    manner: 'clear and useful',
    openings: ['What to know: %', 'A quick guide: %', 'Worth saving: %'],
    lines: [
      '[Your most useful tip]',
      '[The first thing to do, and the mistake to avoid]',
      '[What you wish you had known sooner]',
    ],
  },
  bold: {
    label: 'Bold',
    aliases: ['excited', 'exciting', 'energetic', 'confident', 'hype', 'enthusiastic'],
    manner: 'bold and energetic',
    openings: ['Stop scrolling: %', "It's here: %", 'All eyes on this: %'],
    lines: ['This is the one.', "Don't miss it.", "You'll want to see this."],
  },
  professional: {
    label: 'Professional',
    aliases: ['formal', 'polished', 'serious', 'elegant'],
    manner: 'polished and professional',
    openings: ['Introducing %', 'In focus: %', 'A closer look: %'],
    lines: [
      "I'm pleased to share this with you.",
      'The details make the difference.',
      'Questions are welcome in the comments.',
    ],
  },
} satisfies Record<string, CaptionTone>
