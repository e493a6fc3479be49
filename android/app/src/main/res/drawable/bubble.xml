<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/logo_background" />
            <stroke android:width="2dp" android:color="@color/logo_book" />
            <size android:width="@dimen/bubble_size" android:height="@dimen/bubble_size" />
        </shape>
    </item>
    <item
        android:width="32dp"
        android:height="32dp"
        android:drawable="@drawable/ic_notification"
        android:gravity="center" />
</layer-list>
