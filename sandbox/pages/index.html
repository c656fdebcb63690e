<!doctype html>
<html lang="ja">
  <meta charset="utf-8" />
  <title>ことづて サンプルサイト</title>
  <meta
    name="description"
    content="リンクのプレビューを試すためのページです。" />
</html>
