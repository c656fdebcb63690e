// The package's entry point imports React Native, and its types describe markdown-it 10.
declare module 'react-native-markdown-display/src/lib/util/tokensToAST' {
  import type {Token} from 'markdown-it'

  export type SyntaxNode = {
    /** The token's type without `_open`; headings are `heading1` to `heading6`. */
    type: string
    content: string
    sourceInfo: string
    sourceMeta: unknown
    attributes: Partial<Record<string, string | number>>
    children: SyntaxNode[]
  }

  export default function tokensToAST(tokens: readonly Token[]): SyntaxNode[]
}
