- id: 211.2-missing-require
  area: Sieve syntax, tests, comparisons
  en: This Sieve script does not compile. Which change fixes it?
  ja: 次の Sieve スクリプトはコンパイルできません。どのように修正しますか。
  listing: |
    $ cat filter.sieve
    if header :contains "subject" "report" {
      fileinto "Reports";
    }
    $ sievec filter.sieve
    filter: line 2: error: unknown command 'fileinto' (only reported once at first occurrence).
    filter: error: validation failed.
    sievec(aya): Fatal: failed to compile sieve script 'filter.sieve'
  options:
    - en: Add `require "fileinto";` at the top
      ja: 先頭に `require "fileinto";` を追加する
      key: true
      noteEn: Declares the extension that provides the action.
      noteJa: このアクションを提供する拡張機能を宣言します。
    - en: Add `include "fileinto";` at the top
      ja: 先頭に `include "fileinto";` を追加する
      noteEn: "`include` runs another script, and is itself an extension."
      noteJa: "`include` は別のスクリプトを実行するもので、それ自体が拡張機能です。"
    - en: Create the mailbox `Reports` first
      ja: 先にメールボックス `Reports` を作成する
      noteEn: The compiler does not look at mailboxes.
      noteJa: コンパイラーはメールボックスの有無を調べません。
    - en: Add `stop;` after the action
      ja: アクションの後に `stop;` を追加する
      noteEn: "`stop` is optional and does not make a command known."
      noteJa: "`stop` は必須ではなく、追加してもコマンドは認識されません。"
  explanationEn: "Only the actions `keep`, `discard` and `redirect` and the control commands such as `stop` are always available. `fileinto`, `reject` and `vacation` must be declared with `require` before any other command. Several go in a list, as in `require [\"fileinto\", \"reject\"];`."
  explanationJa: "宣言なしで使えるのは、アクションの `keep`、`discard`、`redirect` と、`stop` などの制御コマンドだけです。`fileinto`、`reject`、`vacation` は、ほかのコマンドより前に `require` で宣言します。複数ある場合は、`require [\"fileinto\", \"reject\"];` のようにリストにします。"
  config:
    checker: sieve
    template: |
      require "fileinto";
      if header :contains "subject" "report" {
        fileinto "Reports";
      }

- id: 211.2-independent-if-blocks
  area: sender/recipient/header/size filter rules
  en: All the mailboxes exist. Where does this Sieve script store a message from `ken@example.net` with the subject `Weekly report`?
  ja: メールボックスはすべて存在します。次の Sieve スクリプトは、差出人が `ken@example.net`、件名が `Weekly report` のメールをどこに保存しますか。
  listing: |
    require "fileinto";
    if address :domain :is "from" "example.net" {
      fileinto "Partners";
    }
    if header :contains "subject" "report" {
      fileinto "Reports";
    }
  options:
    - en: In `Partners` and `Reports`
      ja: "`Partners` と `Reports`"
      key: true
      noteEn: Both tests are true, and nothing ends the script between them.
      noteJa: 両方のテストが真で、途中でスクリプトを終了するコマンドもありません。
    - en: In `Partners` only
      ja: "`Partners` だけ"
      noteEn: That needs `stop` in the first block, or `elsif` for the second.
      noteJa: そうするには、1つ目のブロックに `stop` を書くか、2つ目を `elsif` にします。
    - en: In `Reports` only
      ja: "`Reports` だけ"
      noteEn: A later `fileinto` adds a copy and does not replace an earlier one.
      noteJa: 後の `fileinto` は保存先を追加するもので、前のものを置き換えません。
    - en: In `Partners`, `Reports` and `INBOX`
      ja: "`Partners`、`Reports`、`INBOX`"
      noteEn: "`fileinto` cancels the implicit keep."
      noteJa: "`fileinto` は暗黙の keep を取り消します。"
  explanationEn: "A Sieve script runs to its end and collects the actions of every block whose test is true. `fileinto` does not end it. To let only the first match apply, follow the action with `stop` or chain the rules with `elsif`."
  explanationJa: "Sieve のスクリプトは最後まで実行され、テストが真になったすべてのブロックのアクションが適用されます。`fileinto` では処理は終わりません。最初に一致した規則だけを適用するには、アクションの後に `stop` を書くか、規則を `elsif` でつなぎます。"
  run:
    setup: &write_report_message |
      source /fixtures/helpers.sh
      configure_sieve_host
      write_message 'Ken Mori <ken@example.net>' 'Weekly report'
    script: &list_target_mailboxes list_target_mailboxes "$LISTING"
    assert: expect_output "Partners Reports"

- id: 211.2-stop-keeps-message
  area: Sieve syntax, tests, comparisons
  en: What does this Sieve script do with a message from `ken@example.net` with the subject `Weekly report`?
  ja: 次の Sieve スクリプトは、差出人が `ken@example.net`、件名が `Weekly report` のメールをどう処理しますか。
  listing: |
    if address :is "from" "ken@example.net" {
      stop;
    }
    if header :contains "subject" "report" {
      discard;
    }
  options:
    - en: Stores it in `INBOX`
      ja: "`INBOX` に保存する"
      key: true
      noteEn: The script ends with no action, so the implicit keep applies.
      noteJa: アクションなしでスクリプトが終わるため、暗黙の keep が適用されます。
    - en: Deletes it silently
      ja: 誰にも通知せずに破棄する
      noteEn: The `discard` rule is never reached.
      noteJa: "`discard` の規則には到達しません。"
    - en: Returns it to the sender
      ja: エラーとして送信者に返送する
      noteEn: That takes the `reject` action.
      noteJa: 返送するには `reject` アクションが必要です。
    - en: Leaves it in the MTA's queue
      ja: MTA のキューに残したままにする
      noteEn: "`stop` ends the script, not the delivery."
      noteJa: "`stop` が終了するのはスクリプトであり、配送ではありません。"
  explanationEn: "`stop` ends the script at once. If no action has cancelled the implicit keep by then, the message goes to the default mailbox. A bare `stop` near the top therefore exempts a sender from all later rules."
  explanationJa: "`stop` は、その場でスクリプトを終了します。それまでに暗黙の keep を取り消すアクションがなければ、メールは既定のメールボックスに保存されます。そのため、先頭付近に `stop` だけの規則を置くと、特定の差出人を以降の規則の対象外にできます。"
  run:
    setup: *write_report_message
    script: *list_target_mailboxes
    assert: expect_output INBOX

- id: 211.2-discard-after-fileinto
  area: Sieve syntax, tests, comparisons
  en: The mailbox `Reports` exists. Where does a message with the subject `Weekly report` end up with this Sieve script?
  ja: メールボックス `Reports` は存在します。次の Sieve スクリプトでは、件名が `Weekly report` のメールは最終的にどこに保存されますか。
  listing: |
    require "fileinto";
    if header :contains "subject" "report" {
      fileinto "Reports";
    }
    discard;
  options:
    - en: In `Reports` only
      ja: "`Reports` だけ"
      key: true
      noteEn: "`discard` does not undo an explicit action."
      noteJa: "`discard` は、明示的なアクションを取り消しません。"
    - en: In no mailbox
      ja: どこにも保存されない
      noteEn: That is the fate of messages that do not match the test.
      noteJa: テストに一致しないメールの場合の結果です。
    - en: In `Reports` and `Trash`
      ja: "`Reports` と `Trash`"
      noteEn: "`discard` stores no copy anywhere."
      noteJa: "`discard` は、どこにもコピーを保存しません。"
    - en: In `INBOX` only
      ja: "`INBOX` だけ"
      noteEn: That is the fallback after an error, but these actions do not conflict.
      noteJa: エラー時の保存先ですが、この2つのアクションは競合しません。
  explanationEn: "`discard` only cancels the implicit keep. A message disappears when no other action stores or forwards it, so `fileinto` plus `discard` equals `fileinto` alone. This script keeps reports and silently drops everything else."
  explanationJa: "`discard` は、暗黙の keep を取り消すだけです。メールが消えるのは、ほかに保存や転送をするアクションがない場合なので、`fileinto` と `discard` の組み合わせは `fileinto` だけの場合と同じです。このスクリプトは、レポートを保存し、それ以外を通知なしで破棄します。"
  run:
    setup: *write_report_message
    script: *list_target_mailboxes
    assert: expect_output Reports

- id: 211.2-match-types
  area: Sieve syntax, tests, comparisons
  en: A message has the subject `Weekly report`. With the default comparator, which Sieve tests are true?
  ja: メールの件名は `Weekly report` です。既定のコンパレーターを使う場合、真になる Sieve のテストはどれですか。
  options:
    - en: '`header :contains "subject" "REPORT"`'
      key: true
      noteEn: A substring match that ignores the case of ASCII letters.
      noteJa: 部分一致で、ASCII の大文字と小文字は区別されません。
    - en: '`header :matches "subject" "Week*"`'
      key: true
      noteEn: "`*` covers the rest of the value."
      noteJa: "`*` が値の残りの部分に一致します。"
    - en: '`header :is "subject" "Weekly*"`'
      noteEn: "`:is` compares the whole value and takes `*` literally."
      noteJa: "`:is` は値全体を比較し、`*` をただの文字として扱います。"
    - en: '`header :matches "subject" "report"`'
      noteEn: The pattern must cover the whole value, and this one has no wildcard.
      noteJa: パターンは値全体に一致する必要がありますが、ワイルドカードがありません。
  explanationEn: "`:is` is an exact match and the default, `:contains` finds a substring, and `:matches` compares the whole value with the wildcards `*` and `?`. The default comparator, `i;ascii-casemap`, ignores case. Add `:comparator \"i;octet\"` for a case-sensitive test."
  explanationJa: "`:is` は完全一致（既定）、`:contains` は部分一致で、`:matches` はワイルドカードの `*` と `?` を使って値全体を比較します。既定のコンパレーター `i;ascii-casemap` は、大文字と小文字を区別しません。区別するには `:comparator \"i;octet\"` を付けます。"
  run:
    setup: *write_report_message
    script: |
      cat >options.sieve <<'SIEVE'
      require "fileinto";
      if header :contains "subject" "REPORT" { fileinto "substring"; }
      if header :matches "subject" "Week*" { fileinto "wildcard"; }
      if header :is "subject" "Weekly*" { fileinto "exact"; }
      if header :matches "subject" "report" { fileinto "no-wildcard"; }
      SIEVE
      list_target_mailboxes options.sieve
    assert: expect_output "substring wildcard"

- id: 211.2-allof-anyof-chain
  area: sender/recipient/header/size filter rules
  en: All the mailboxes exist. Where does this Sieve script store a 40 KB message from `ken@example.net` with the subject `Weekly report` and no `List-Id` header?
  ja: メールボックスはすべて存在します。差出人が `ken@example.net`、件名が `Weekly report` で、`List-Id` ヘッダーのない 40 KB のメールを、次の Sieve スクリプトはどこに保存しますか。
  listing: |
    require "fileinto";
    if allof (address :domain "from" "example.net",
              size :over 1M) {
      fileinto "Large";
    } elsif anyof (exists "list-id",
                   header :contains "subject" "weekly") {
      fileinto "News";
    } else {
      fileinto "Other";
    }
  options:
    - en: "`News`"
      key: true
      noteEn: One true test, the subject, is enough for `anyof`.
      noteJa: "`anyof` は、件名のテスト1つが真であれば成立します。"
    - en: "`Large`"
      noteEn: The domain matches, but `allof` also needs the size test.
      noteJa: ドメインは一致しますが、`allof` ではサイズのテストも真である必要があります。
    - en: "`Other`"
      noteEn: "`else` runs only when every earlier test is false."
      noteJa: "`else` が実行されるのは、それまでのテストがすべて偽の場合だけです。"
    - en: "`INBOX`"
      noteEn: Every branch has a `fileinto`, which cancels the implicit keep.
      noteJa: どの分岐にも `fileinto` があり、暗黙の keep は取り消されます。
  explanationEn: "`allof` is a logical AND and `anyof` a logical OR, each over a comma-separated list of tests in parentheses; `not` reverses a test. In a chain of `if`, `elsif` and `else`, only the first block whose test is true runs."
  explanationJa: "`allof` は論理積（AND）、`anyof` は論理和（OR）で、かっこの中にテストをカンマで区切って並べます。`not` はテストの結果を反転します。`if`、`elsif`、`else` の連なりでは、最初に真になったブロックだけが実行されます。"
  run:
    setup: |
      source /fixtures/helpers.sh
      configure_sieve_host
      write_message ken@example.net 'Weekly report'
      head -c 30000 /dev/zero | base64 >>msg.eml
    script: *list_target_mailboxes

- id: 211.2-address-domain-test
  area: sender/recipient/header/size filter rules
  en: "Which Sieve test is true for a message with the header `From: Ken Mori <ken@example.net>`?"
  ja: "ヘッダーが `From: Ken Mori <ken@example.net>` のメールに対して、真になる Sieve のテストはどれですか。"
  options:
    - en: '`address :domain :is "from" "example.net"`'
      key: true
      noteEn: Compares only the part after the `@`.
      noteJa: "`@` より後ろの部分だけを比較します。"
    - en: '`address :all :is "from" "example.net"`'
      noteEn: "`:all` compares the whole address, `ken@example.net`."
      noteJa: "`:all` は、アドレス全体の `ken@example.net` を比較します。"
    - en: '`header :is "from" "ken@example.net"`'
      noteEn: The header's value also has the display name and the angle brackets.
      noteJa: ヘッダーの値には、表示名と山かっこも含まれます。
    - en: '`address :contains "from" "Ken Mori"`'
      noteEn: "`address` never sees the display name."
      noteJa: "`address` は表示名を比較の対象にしません。"
  explanationEn: "`header` compares a header's whole text, whereas `address` first extracts the e-mail address from it. `:localpart` and `:domain` select one side of the `@`, and the default `:all` takes both. `address` is the reliable test for rules about senders and recipients."
  explanationJa: "`header` はヘッダーの文字列全体を比較し、`address` はそこからメールアドレスを取り出して比較します。`:localpart` は `@` の前、`:domain` は後ろ、既定の `:all` はアドレス全体を対象にします。差出人や宛先による規則には、`address` を使うのが確実です。"
  run:
    setup: *write_report_message
    script: |
      echo "require \"fileinto\"; if $KEY { fileinto \"Matched\"; }" >key.sieve
      list_target_mailboxes key.sieve
    assert: expect_output Matched

- id: 211.2-envelope-blind-copy
  area: sender/recipient/header/size filter rules
  en: Mail is delivered to `aya+shop@example.com` as a blind copy, so that address was given only in `RCPT TO`. With the needed extensions declared, which Sieve test matches it?
  ja: メールが Bcc で `aya+shop@example.com` に配送されるため、このアドレスは `RCPT TO` でしか指定されていません。必要な拡張機能は宣言済みとして、このメールに一致する Sieve のテストはどれですか。
  options:
    - en: '`envelope "to" "aya+shop@example.com"`'
      key: true
      noteEn: Compares the envelope recipient of this delivery.
      noteJa: この配送のエンベロープの宛先を比較します。
    - en: '`address "to" "aya+shop@example.com"`'
      noteEn: Reads the `To:` header, which names someone else.
      noteJa: "`To:` ヘッダーを調べますが、そこには別の宛先が書かれています。"
    - en: '`header "bcc" "aya+shop@example.com"`'
      noteEn: The delivered message has no `Bcc:` header.
      noteJa: 配送されたメールに `Bcc:` ヘッダーはありません。
    - en: '`exists "aya+shop@example.com"`'
      noteEn: "`exists` takes header names, not addresses."
      noteJa: "`exists` に指定するのは、アドレスではなくヘッダー名です。"
  explanationEn: "`address` and `header` see only what is written in the message. `envelope` tests the SMTP envelope instead: `\"from\"` is the `MAIL FROM` address and `\"to\"` the `RCPT TO` address. It needs `require \"envelope\";`."
  explanationJa: "`address` と `header` が調べるのは、メッセージに書かれている内容だけです。`envelope` は SMTP のエンベロープを調べ、`\"from\"` は `MAIL FROM`、`\"to\"` は `RCPT TO` のアドレスを表します。使うには `require \"envelope\";` が必要です。"
  config:
    checker: sieve
    template: 'require "envelope"; if %KEY% { keep; }'

- id: 211.2-redirect-with-local-copy
  area: sender/recipient/header/size filter rules
  en: A user wants each message forwarded to `aya@example.org` and also stored in her local `INBOX`. With the needed extensions declared, which Sieve fragments do that?
  ja: あるユーザーが、すべてのメールを `aya@example.org` に転送し、ローカルの `INBOX` にも保存したいと考えています。必要な拡張機能は宣言済みとして、これを実現する Sieve の記述はどれですか。
  options:
    - en: '`redirect "aya@example.org"; keep;`'
      key: true
      noteEn: The explicit `keep` stores the local copy.
      noteJa: 明示的な `keep` で、ローカルにも保存されます。
    - en: '`redirect :copy "aya@example.org";`'
      key: true
      noteEn: "`:copy` leaves the implicit keep in force."
      noteJa: "`:copy` を付けると、暗黙の keep が取り消されません。"
    - en: '`redirect "aya@example.org"; stop;`'
      noteEn: Forwards the message and stores nothing.
      noteJa: 転送するだけで、ローカルには保存しません。
    - en: '`fileinto "aya@example.org"; keep;`'
      noteEn: Treats the address as a mailbox name and forwards nothing.
      noteJa: アドレスがメールボックス名として扱われ、転送は行われません。
  explanationEn: "`redirect` sends the message on to another address and cancels the implicit keep, so no local copy remains. Add `keep`, or use the `:copy` tag from the `copy` extension. `:copy` works with `fileinto` too."
  explanationJa: "`redirect` はメールを別のアドレスに転送し、暗黙の keep を取り消すため、ローカルにはコピーが残りません。残すには `keep` を加えるか、拡張機能 `copy` の `:copy` タグを使います。`:copy` は `fileinto` でも使えます。"
  config:
    checker: sieve
    template: 'require "copy"; %KEY%'

- id: 211.2-refuse-with-reason
  area: sender/recipient/header/size filter rules
  en: A Sieve rule matches oversized messages. They must not be stored, and the sender must be told why. With the needed extensions declared, which action goes in the rule?
  ja: サイズが大きすぎるメールに一致する Sieve の規則があります。該当するメールは保存せず、送信者に理由を知らせます。必要な拡張機能は宣言済みとして、規則に書くアクションはどれですか。
  options:
    - en: '`reject "Too large";`'
      key: true
      noteEn: Refuses the message and returns the text to the sender.
      noteJa: メールの受け取りを拒否し、この文字列を送信者に返します。
    - en: '`discard "Too large";`'
      noteEn: "`discard` takes no argument and tells nobody."
      noteJa: "`discard` は引数を取らず、誰にも通知しません。"
    - en: '`vacation "Too large";`'
      noteEn: Sends a reply, but the message is still stored.
      noteJa: 返信は送りますが、メールは保存されます。
    - en: '`fileinto "Too large";`'
      noteEn: Stores the message in a mailbox of that name.
      noteJa: この名前のメールボックスにメールを保存します。
  explanationEn: "`reject` cancels the implicit keep and reports the refusal, with its reason, to the envelope sender. `discard` drops a message silently. For spam, prefer `discard` or `fileinto`, because the sender is usually forged and the notice would reach a bystander."
  explanationJa: "`reject` は暗黙の keep を取り消し、拒否したことを理由とともにエンベロープの送信者に通知します。`discard` は通知せずにメールを破棄します。迷惑メールは送信者が詐称されていることが多く、通知が無関係の人に届くため、`discard` や `fileinto` が適しています。"
  config:
    checker: sieve
    template: 'require "reject"; if size :over 10M { %KEY% }'

- id: 211.2-vacation-days
  area: Sieve syntax, tests, comparisons
  en: What does `:days 3` mean in this Sieve script?
  ja: 次の Sieve スクリプトの `:days 3` は何を意味しますか。
  listing: |
    require "vacation";
    vacation :days 3
      :subject "Out of office"
      "I will reply when I am back.";
  options:
    - en: A sender gets at most one reply in three days
      ja: 同じ送信者への返信は3日に1回までとする
      key: true
      noteEn: The server remembers whom it has answered for that period.
      noteJa: サーバーは、返信済みの相手をこの期間だけ記憶します。
    - en: The replies end three days after the rule is activated
      ja: 規則を有効にしてから3日後に自動返信を終了する
      noteEn: Replies continue for as long as the rule is active.
      noteJa: 規則が有効である限り、返信は続きます。
    - en: Each reply is sent after a three-day delay
      ja: 各返信を3日遅らせて送信する
      noteEn: The reply is sent when the message is delivered.
      noteJa: 返信は、メールが配送された時点で送られます。
    - en: Incoming mail is kept for only three days
      ja: 受信したメールを3日間だけ保存する
      noteEn: "`vacation` has no effect on how mail is stored."
      noteJa: "`vacation` は、メールの保存には影響しません。"
  explanationEn: "`:days` is the shortest interval between two replies to the same sender; Dovecot's default is seven days. It is not the length of the absence. To end the replies, deactivate the rule or wrap it in a `currentdate` test from the `date` extension."
  explanationJa: "`:days` は、同じ送信者に返信する最短の間隔で、Dovecot の既定値は7日です。不在の期間ではありません。返信を終えるには、規則を無効にするか、拡張機能 `date` の `currentdate` テストで期間を限定します。"
  config:
    checker: sieve

- id: 211.2-vacation-alias-addresses
  area: sender/recipient/header/size filter rules
  en: Aya's Sieve `vacation` rule answers mail written to `aya@example.com`, but not mail written to her alias `sato@example.com`. Which argument makes it answer both?
  ja: あるユーザーの Sieve の `vacation` は、`aya@example.com` 宛てのメールには返信しますが、エイリアスの `sato@example.com` 宛てには返信しません。両方に返信させる引数はどれですか。
  options:
    - en: '`:addresses "sato@example.com"`'
      key: true
      noteEn: Declares further addresses that belong to the user.
      noteJa: そのユーザーのものである、ほかのアドレスを宣言します。
    - en: '`:from "sato@example.com"`'
      noteEn: Sets the `From:` header of the reply.
      noteJa: 返信の `From:` ヘッダーを設定します。
    - en: '`:handle "sato@example.com"`'
      noteEn: Names the reply for tracking who has already received it.
      noteJa: 返信済みの相手を管理するための識別名を付けます。
    - en: '`:subject "sato@example.com"`'
      noteEn: Sets the subject of the reply.
      noteJa: 返信の件名を設定します。
  explanationEn: "`vacation` replies only when an address known to be the user's appears in a recipient header such as `To:` or `Cc:`. That keeps it from answering mailing lists and bulk mail. `:addresses` adds the user's aliases to the known addresses."
  explanationJa: "`vacation` が返信するのは、`To:` や `Cc:` などの宛先ヘッダーに、本人のものとわかっているアドレスがある場合だけです。これにより、メーリングリストや一斉配信への返信を防いでいます。エイリアスは、`:addresses` で本人のアドレスとして追加します。"
  config:
    checker: sieve
    template: 'require "vacation"; vacation %KEY% "Back on Monday.";'

- id: 211.2-procmail-copy-recipe
  area: procmail (awareness)
  en: With this `~/.procmailrc`, what does procmail do with a message whose subject is `Invoice 42`?
  ja: 次の `~/.procmailrc` がある場合、procmail は件名が `Invoice 42` のメールをどう処理しますか。
  listing: |
    MAILDIR=$HOME/Mail

    :0 c
    * ^Subject:.*invoice
    billing/

    :0
    archive/
  options:
    - en: Stores it in both `billing` and `archive`
      ja: "`billing` と `archive` の両方に保存する"
      key: true
      noteEn: The `c` flag delivers a copy and lets processing continue.
      noteJa: "`c` フラグはコピーを配送し、処理を続行させます。"
    - en: Stores it in `billing` only
      ja: "`billing` だけに保存する"
      noteEn: That would be the result without the `c` flag.
      noteJa: "`c` フラグがない場合の結果です。"
    - en: Stores it in `archive` only
      ja: "`archive` だけに保存する"
      noteEn: Conditions ignore case unless the recipe has the `D` flag.
      noteJa: "`D` フラグがなければ、条件の大文字と小文字は区別されません。"
    - en: Stores it in the system mailbox
      ja: システムのメールボックスに保存する
      noteEn: That default applies only when no recipe completes the delivery.
      noteJa: どのレシピでも配送が完了しなかった場合の動作です。
  explanationEn: "A procmail recipe starts with `:0` and its flags, has any number of `*` conditions, which are regular expressions, and ends with one action. Unlike Sieve, procmail stops at the first recipe that delivers, unless it has the `c` (carbon copy) flag. An action that starts with `!` forwards, one with `|` runs a program, and a name that ends in `/` is a Maildir."
  explanationJa: "procmail のレシピは、`:0` とフラグの行、`*` で始まる正規表現の条件（0個以上）、1行のアクションからなります。Sieve と異なり、`c`（carbon copy）フラグがなければ、最初に配送したレシピで処理が終わります。アクションは、`!` で始まれば転送、`|` で始まればプログラムの実行、`/` で終われば Maildir への保存です。"
  run:
    setup: |
      source /fixtures/helpers.sh
      write_message ken@example.net 'Invoice 42'
      mkdir -p ~root/Mail
    script: procmail "$LISTING" <msg.eml
    assert: |
      expect_match '^Subject: Invoice 42' ~root/Mail/billing/new/*
      expect_match '^Subject: Invoice 42' ~root/Mail/archive/new/*

- id: 211.2-procmail-to-sieve-delivery
  area: procmail (awareness)
  en: Postfix delivers local mail with `mailbox_command = /usr/bin/procmail`. Users have rewritten their recipes as Sieve scripts for Dovecot. Which steps make those scripts run at delivery?
  ja: Postfix が `mailbox_command = /usr/bin/procmail` でローカルのメールを配送しています。ユーザーはレシピを Dovecot 用の Sieve スクリプトに書き換えました。配送時にスクリプトが実行されるようにする作業はどれですか。
  options:
    - en: Hand local delivery to Dovecot's LDA or LMTP service
      ja: ローカル配送を Dovecot の LDA または LMTP サービスに任せる
      key: true
      noteEn: Sieve runs inside Dovecot's delivery agent.
      noteJa: Sieve は Dovecot の配送エージェントの中で実行されます。
    - en: Add `sieve` to `mail_plugins` for Dovecot's delivery agent
      ja: Dovecot の配送エージェントの `mail_plugins` に `sieve` を追加する
      key: true
      noteEn: Loads the Pigeonhole interpreter.
      noteJa: Pigeonhole のインタープリターを読み込みます。
    - en: Load each script from `/etc/procmailrc` with `INCLUDERC`
      ja: "`/etc/procmailrc` の `INCLUDERC` で各スクリプトを読み込む"
      noteEn: procmail reads only its own recipe syntax.
      noteJa: procmail が解釈できるのは、独自のレシピの書式だけです。
    - en: List each script in Postfix's `header_checks` parameter
      ja: Postfix の `header_checks` に各スクリプトを指定する
      noteEn: That takes tables of patterns; Postfix has no Sieve interpreter.
      noteJa: ここに指定するのはパターンのテーブルです。Postfix は Sieve を解釈できません。
  explanationEn: "Per-user filtering is done by the delivery agent, not by the MTA. procmail is such an agent and reads `/etc/procmailrc` and `~/.procmailrc`. With `dovecot-lda` or LMTP and the `sieve` plugin, Dovecot takes that role and runs the user's active script, usually `~/.dovecot.sieve`."
  explanationJa: "ユーザーごとの振り分けは、MTA ではなく配送エージェント（MDA）が行います。procmail はその一つで、`/etc/procmailrc` と `~/.procmailrc` を読み込みます。`dovecot-lda` または LMTP で `sieve` プラグインを使うと、Dovecot がその役割を担い、ユーザーの有効なスクリプト（通常は `~/.dovecot.sieve`）を実行します。"
