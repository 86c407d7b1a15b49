import { Buffer } from 'node:buffer'

import type { Figure, MediaKit, PostCard } from '@iaa/contracts'
import { FORMAT_NAMES } from '@iaa/contracts'
import { escape } from 'es-toolkit'

import type { Runtime } from '../../../../runtime.ts'
import type { Picture } from '../../../instagram/index.ts'
import { readAvatar, readPostPicture } from '../../../instagram/index.ts'
import { STYLES } from './styles.ts'

type Markup = { markup: string }
type Piece = string | Markup | Piece[] | false | undefined

/** Every string that is put into it stays text. */
function html(parts: TemplateStringsArray, ...pieces: Piece[]): Markup {
  const write = (piece: Piece): string =>
    !piece
      ? ''
      : typeof piece === 'string'
        ? escape(piece)
        : Array.isArray(piece)
          ? piece.map(write).join('')
          : piece.markup
  return { markup: parts.reduce((markup, part, index) => markup + write(pieces[index - 1]) + part) }
}

function inline({ bytes, mediaType }: Picture): string {
  return `data:${mediaType};base64,${Buffer.from(bytes).toString('base64')}`
}

function numbers(figures: Figure[]): Markup[] {
  return figures.map(
    ({ display, label, note }) =>
      html`<div>
        <p class="number">${display}</p>
        <p>${label}</p>
        <p class="quiet">${note}</p>
      </div>`,
  )
}

function section(title: string, aside: string, layout: string, content: Markup[]): Piece {
  return (
    content.length > 0 &&
    html`<section>
      <div class="title spread">
        <h2>${title}</h2>
        <p class="quiet">${aside}</p>
      </div>
      <div class="across ${layout}">${content}</div>
    </section>`
  )
}

function chart({ title, bars }: MediaKit['audience'][number]): Markup {
  const rows = bars.map(
    ({ label, display, value }) =>
      html`<div class="bar">
        <p class="spread"><span class="line">${label}</span><b>${display}</b></p>
        <div class="track"><div style="width: ${value.toFixed(1)}%"></div></div>
      </div>`,
  )
  return html`<div>
    <h3>${title}</h3>
    ${rows}
  </div>`
}

function post({ permalink, excerpt, mediaType, postedOn, figures: [lead] }: PostCard, picture?: Picture): Markup {
  return html`<a href="${permalink.startsWith('https://') && permalink}">
    ${picture && html`<img class="picture" alt="" src="${inline(picture)}" />`}
    <p class="line"><b>${lead?.display}</b> ${lead?.measure === 'reach' ? 'reached' : lead?.label.toLowerCase()}</p>
    <p class="line quiet">${FORMAT_NAMES[mediaType]} · ${postedOn}</p>
    <p class="lines" dir="auto">${excerpt}</p>
  </a>`
}

/** One page that holds its own pictures, for the phone to print. Only the user's own pictures are read. */
export async function renderKitPage(runtime: Runtime, userId: string, kit: MediaKit): Promise<string> {
  const [avatar, ...pictures] = await Promise.all([
    readAvatar(runtime, userId),
    ...kit.posts.map(({ id }) => readPostPicture(runtime, userId, id)),
  ])
  const contacts = kit.contacts.map(contact => ` · ${contact.replace(/^https?:\/\/|\/$/g, '')}`)
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${kit.username}-media-kit</title>
        <style>
          ${{ markup: STYLES }}
        </style>
      </head>
      <body>
        <header>
          ${avatar && html`<img alt="" src="${inline(avatar)}" />`}
          <div>
            <h1 class="line" dir="auto">${kit.name}</h1>
            <p class="lines quiet">
              <a href="https://www.instagram.com/${kit.username}/">@${kit.username}</a>${contacts}
            </p>
            <p class="lines" dir="auto">${kit.biography.trim().replaceAll(/\s*\n\s*/g, ' · ')}</p>
          </div>
        </header>
        <section class="headline across">${numbers(kit.headline)}</section>
        ${section(
          'Best posts',
          '',
          'posts',
          kit.posts.map((card, index) => post(card, pictures[index])),
        )}
        ${section('Typical reach', 'Median accounts reached, latest posts of each format', 'small', numbers(kit.reach))}
        ${section('Audience', 'Share of followers', '', kit.audience.map(chart))}
        ${section('Rates', 'Usage rights and exclusivity on request', 'small', numbers(kit.rates))}
        <footer class="quiet">Media kit · Figures from Instagram, as of ${kit.datedOn}</footer>
      </body>
    </html>`.markup
}
