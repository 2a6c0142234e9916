ideas:
  - en: "Sieve filters mail on the server at final delivery. In Dovecot, the LDA or the LMTP service runs the user's active script, usually `~/.dovecot.sieve`, through the `sieve` plugin. Mail clients upload scripts with ManageSieve on TCP port 4190."
    ja: "Sieve は、最終配送の際にサーバー上でメールを振り分ける言語です。Dovecot では、LDA または LMTP サービスが `sieve` プラグインを使って、ユーザーの有効なスクリプト（通常は `~/.dovecot.sieve`）を実行します。メールクライアントからは、ManageSieve（TCP の4190番ポート）でスクリプトを登録します。"
  - en: "A script declares its extensions with `require`, then has rules built from `if`, `elsif` and `else`. The tests are `header`, `address`, `envelope`, `size` and `exists`, combined with `allof`, `anyof` and `not`. Strings take double quotes, and actions end with a semicolon."
    ja: "スクリプトでは、`require` で拡張機能を宣言してから、`if`、`elsif`、`else` で規則を書きます。テストには `header`、`address`、`envelope`、`size`、`exists` があり、`allof`、`anyof`、`not` で組み合わせます。文字列は二重引用符で囲み、アクションの末尾にはセミコロンを付けます。"
  - en: "A message goes to `INBOX` unless an action says otherwise: this is the implicit keep. `fileinto`, `redirect`, `reject` and `discard` cancel it. `vacation` and `stop` do not."
    ja: "アクションで別の指示をしない限り、メールは `INBOX` に保存されます。これが暗黙の keep です。`fileinto`、`redirect`、`reject`、`discard` はこれを取り消しますが、`vacation` と `stop` は取り消しません。"
  - en: "procmail is the older delivery agent. Its recipes, in `/etc/procmailrc` and `~/.procmailrc`, have a `:0` line, `*` conditions and one action. The first recipe that delivers ends the processing, unless it has the `c` flag."
    ja: "procmail は、古くからある配送エージェントです。レシピは `/etc/procmailrc` と `~/.procmailrc` に置き、`:0` の行、`*` の条件、1つのアクションで構成します。`c` フラグがなければ、最初に配送したレシピで処理が終わります。"
table:
  - code: keep;
    en: Store in the default mailbox
    ja: 既定のメールボックスに保存する
  - code: fileinto "Junk";
    en: Store in the named mailbox
    ja: 指定したメールボックスに保存する
  - code: redirect "a@example.org";
    en: Forward; with `:copy`, keep a local copy too
    ja: 転送する。`:copy` でローカルにも残す
  - code: reject "reason";
    en: Refuse and tell the sender
    ja: 拒否して送信者に通知する
  - code: discard;
    en: Drop silently
    ja: 通知せずに破棄する
  - code: stop;
    en: End the script
    ja: スクリプトを終了する
  - code: vacation :days 7 "text";
    en: Reply automatically, once a week to each sender
    ja: 自動返信する。同じ送信者には週に1回まで
  - code: ":is / :contains / :matches"
    en: Exact, substring or wildcard match
    ja: 完全一致、部分一致、ワイルドカードによる一致
  - code: ":all / :localpart / :domain"
    en: The part of an address to compare
    ja: アドレスのどの部分を比較するか
  - code: size :over 5M
    en: Test the size; the opposite is `:under`
    ja: サイズを調べる。逆は `:under`
  - code: sievec FILE
    en: Compile a script and check its syntax
    ja: スクリプトをコンパイルし、構文を検査する
  - code: sieve-test SCRIPT MESSAGE
    en: Show what a script would do
    ja: スクリプトが行うアクションを表示する
  - code: doveadm sieve list / activate
    en: List a user's scripts, or choose the active one
    ja: ユーザーのスクリプトを一覧表示する、有効にする
traps:
  - en: "`fileinto`, `reject`, `vacation` and `envelope` need `require`. `keep`, `discard`, `redirect` and `stop` do not."
    ja: "`fileinto`、`reject`、`vacation`、`envelope` には `require` が必要です。`keep`、`discard`、`redirect`、`stop` には不要です。"
  - en: An action does not end the script. Without `stop` or `elsif`, later rules apply too.
    ja: アクションを実行してもスクリプトは終わりません。`stop` や `elsif` がなければ、後の規則も適用されます。
  - en: "`:matches` uses the wildcards `*` and `?`, not regular expressions, and comparisons ignore case by default."
    ja: "`:matches` で使うのは正規表現ではなく、ワイルドカードの `*` と `?` です。また、既定では大文字と小文字を区別しません。"
  - en: "`:days` is the interval between replies to one sender, not the length of the absence."
    ja: "`:days` は同じ送信者に返信する間隔であり、不在の期間ではありません。"
