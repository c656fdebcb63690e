<!doctype html>
<html lang="ja">
  <meta charset="utf-8" />
  <title>鎌倉、朝の散歩道 | ことづて サンプルサイト</title>
  <meta property="og:title" content="鎌倉、朝の散歩道" />
  <meta
    property="og:description"
    content="人の少ない早朝に、切通しから海まで歩く一時間のコースです。" />
  <meta property="og:image" content="{origin}/sample/photo/kamakura.png" />
</html>
